import { colors, fonts, fontSizes, radii, space } from '../../constants/theme';
import { useLook } from '../../hooks/useLook';

type BoxStyle = Record<
  'minHeight' | 'paddingLeft' | 'paddingRight' | 'borderRadius' | 'borderWidth' | 'fontSize',
  number
> &
  Record<'borderColor' | 'backgroundColor' | 'color' | 'fontFamily', string>;

/** The filled box of every input, in terms that React Native and the DOM share. */
export function useBoxStyle(error: string | undefined): BoxStyle {
  const { target, textScale } = useLook();
  return {
    minHeight: target + space.xs,
    paddingLeft: space.md,
    paddingRight: space.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: error ? colors.danger : colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: Math.round(fontSizes.body * textScale),
  };
}
