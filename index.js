import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { API_URL } from './config';
import { nativeDevice } from './services/native/nativeDevice';

function PhoneApp() {
  return <App apiUrl={API_URL} device={nativeDevice} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
