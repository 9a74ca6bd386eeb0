import type Svg from 'react-native-svg';
import type { TokenPair } from '../shared/responses/accounts';

export interface TokenStore {
  read(): Promise<TokenPair | null>;
  write(tokens: TokenPair): Promise<void>;
  clear(): Promise<void>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'base64' | 'utf8';
}

export interface FileSharing {
  /** Writes the file and opens the share sheet. Closing the sheet is not an error. */
  share(file: OutgoingFile): Promise<void>;
  /** Removes every file that sharing or picking a photo has left on the device. */
  removeWrittenFiles(): Promise<void>;
}

export const CARD_IMAGE_PIXELS = 1080;

export interface CardCapture {
  /** The width in points to mount the card at, so that its image is `CARD_IMAGE_PIXELS` wide. */
  mountWidth: number;
  /** Resolves to a base64 PNG. */
  toPng(card: Svg): Promise<string>;
}

export type PhotoPick =
  | { outcome: 'picked'; /** Holds the photo as the field `file`. */ form: FormData }
  | { outcome: 'cancelled' | 'refused' | 'failed' };

/** What only a phone can do. The entry point hands an implementation to `App`. */
export interface DeviceServices {
  tokenStore: TokenStore;
  files: FileSharing;
  cardCapture: CardCapture;
  pickPhoto(): Promise<PhotoPick>;
  hideSplash(): Promise<void>;
}
