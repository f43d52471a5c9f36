import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { layout, modeSizes, type Mode } from '../constants/theme';
import { unappliedTextScale } from '../device/textSize';

export const ModeContext = createContext<Mode>('wellness');

export type Look = {
  isCare: boolean;
  /** Multiplies font sizes. A phone applies its own text size on top. */
  textScale: number;
  /** How much larger than normal text ends up, for sizing what holds it. */
  scale: number;
  /** The least height and width of anything that can be tapped. */
  target: number;
  /** Text is so large for this window that things side by side should stack. */
  isCramped: boolean;
};

const ROOM_FOR_TWO_COLUMNS = 270;

export function useLook(): Look {
  const mode = useContext(ModeContext);
  const { fontScale, width } = useWindowDimensions();
  const textScale = modeSizes[mode].textScale * unappliedTextScale;
  const scale = textScale * fontScale;
  return {
    isCare: mode === 'care',
    textScale,
    scale,
    target: modeSizes[mode].target,
    isCramped: Math.min(width, layout.column) / scale < ROOM_FOR_TWO_COLUMNS,
  };
}
