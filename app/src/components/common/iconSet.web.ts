import { createIconSet } from '@react-native-vector-icons/common';
import glyphMap from '../../assets/fonts/MaterialDesignIconsSubset.json';
import fontSource from '../../assets/fonts/MaterialDesignIconsSubset.ttf';

/** A browser downloads only the icons that the app uses. The full font is 1.3 MB. */
export const MaterialDesignIcons = createIconSet(glyphMap, {
  postScriptName: 'MaterialDesignIconsSubset',
  fontFileName: 'MaterialDesignIconsSubset.ttf',
  fontSource,
});
