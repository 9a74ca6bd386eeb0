import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../../App';
import type { AdSlot } from '../../services/ads';
import { browserDevice } from './browserDevice';
import { loadFonts } from './fonts';
import Mailbox from './Mailbox';
import './page.css';

const apiPort = Number(
  new URLSearchParams(location.search).get('apiPort') ?? import.meta.env.API_PORT,
);
const apiUrl = `http://127.0.0.1:${apiPort}`;

const EmptyAdSlot: AdSlot = () => null;

function rootAt(id: string) {
  const element = document.getElementById(id);
  if (!element) {
    throw new Error(`The page has no #${id}.`);
  }
  return createRoot(element);
}

// As on a phone, where a tab that is not shown is out of reach.
enableScreens();
await loadFonts();
rootAt('app').render(<App apiUrl={apiUrl} device={browserDevice} adSlot={EmptyAdSlot} />);
rootAt('mailbox').render(<Mailbox apiUrl={apiUrl} />);
