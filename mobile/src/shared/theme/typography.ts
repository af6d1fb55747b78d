import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_400Regular_Italic } from '@expo-google-fonts/figtree/400Regular_Italic';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

export const FONT_ASSETS = {
  Figtree_400Regular,
  Figtree_400Regular_Italic,
  Figtree_600SemiBold,
  Figtree_700Bold,
  MaterialDesignIcons,
  YoungSerif_400Regular,
};

/** Each weight is its own family: Android ignores `fontWeight` on fonts loaded at run time. */
function createTextStyle(
  fontFamily: keyof typeof FONT_ASSETS,
  fontSize: number,
  lineHeight: number,
) {
  return { fontFamily, fontSize, lineHeight };
}

export const typography = {
  display: createTextStyle('YoungSerif_400Regular', 30, 38),
  title: createTextStyle('YoungSerif_400Regular', 23, 30),
  heading: createTextStyle('YoungSerif_400Regular', 18, 25),
  strong: createTextStyle('Figtree_700Bold', 16, 22),
  body: createTextStyle('Figtree_400Regular', 15, 21),
  label: createTextStyle('Figtree_600SemiBold', 14, 19),
  italic: createTextStyle('Figtree_400Regular_Italic', 14, 19),
  detail: createTextStyle('Figtree_400Regular', 13, 18),
  caption: createTextStyle('Figtree_600SemiBold', 12, 16),
};
export type TextVariant = keyof typeof typography;
