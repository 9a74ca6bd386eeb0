import { Component, type PropsWithChildren } from 'react';

/** An ad provider that throws takes down only its own slot. */
export default class AdBoundary extends Component<PropsWithChildren> {
  state = { threw: false };

  static getDerivedStateFromError() {
    return { threw: true };
  }

  render() {
    return this.state.threw ? null : this.props.children;
  }
}
