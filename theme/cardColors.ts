import type { ScentCode } from '../shared/taste';

/** A card fades from `glow` through `haze` to `ground`. `ink` reads on all three. */
export type CardColors = Record<'glow' | 'haze' | 'ground' | 'ink' | 'chart', string>;

/** Light codes have pale cards, and Deep codes dark ones. */
export const CARD_COLORS: Record<ScentCode, CardColors> = {
  FLCQ: { glow: '#FFFBE3', haze: '#D8F0E8', ground: '#AFD6E4', ink: '#14343F', chart: '#25788C' },
  FLCB: { glow: '#FFF08F', haze: '#8FE0DC', ground: '#5FB4EA', ink: '#082444', chart: '#0B4F9E' },
  FLSQ: { glow: '#F3F9DE', haze: '#FBDFE7', ground: '#D9C6EA', ink: '#46213F', chart: '#AD4678' },
  FLSB: { glow: '#FFE9A3', haze: '#FFB4B8', ground: '#F28BBB', ink: '#460A2E', chart: '#A8134F' },
  FDCQ: { glow: '#517466', haze: '#25473E', ground: '#0F211F', ink: '#FFFFFF', chart: '#C4E6C9' },
  FDCB: { glow: '#0B7A74', haze: '#153F66', ground: '#0A142E', ink: '#FFFFFF', chart: '#8DF0DA' },
  FDSQ: { glow: '#6A66A6', haze: '#30356E', ground: '#111C33', ink: '#FFFFFF', chart: '#DDD2FF' },
  FDSB: { glow: '#B42C8A', haze: '#4A2080', ground: '#0C2238', ink: '#FFFFFF', chart: '#FFB5E6' },
  WLCQ: { glow: '#FFFAE8', haze: '#F1E4CB', ground: '#D3C4A9', ink: '#382C1C', chart: '#86642C' },
  WLCB: { glow: '#FFE3B0', haze: '#F7B587', ground: '#E88C6C', ink: '#3A1208', chart: '#962C12' },
  WLSQ: { glow: '#FFF8D9', haze: '#FDE4CB', ground: '#EFC0B8', ink: '#4A2620', chart: '#AA5740' },
  WLSB: { glow: '#FFF2A8', haze: '#FBCB5E', ground: '#F4985F', ink: '#3F1607', chart: '#A3360E' },
  WDCQ: { glow: '#85683A', haze: '#4A3826', ground: '#1D1A13', ink: '#FFFFFF', chart: '#E9D3A0' },
  WDCB: { glow: '#9A4626', haze: '#33272A', ground: '#0F0F15', ink: '#FFFFFF', chart: '#FFA878' },
  WDSQ: { glow: '#985325', haze: '#55233E', ground: '#241229', ink: '#FFFFFF', chart: '#FFCE94' },
  WDSB: { glow: '#BA4A0E', haze: '#85142B', ground: '#300816', ink: '#FFFFFF', chart: '#FFD27A' },
};
