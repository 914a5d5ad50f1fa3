import { useFonts } from 'expo-font';
import interBold from '../assets/fonts/Inter-Bold.ttf';
import interMedium from '../assets/fonts/Inter-Medium.ttf';
import interRegular from '../assets/fonts/Inter-Regular.ttf';
import interSemiBold from '../assets/fonts/Inter-SemiBold.ttf';
import { fontFamilies } from './tokens';

/** Returns `true` once the fonts have loaded or failed. After a failure the system font applies. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: interRegular,
    [fontFamilies.medium]: interMedium,
    [fontFamilies.semibold]: interSemiBold,
    [fontFamilies.bold]: interBold,
  });
  return isLoaded || error !== null;
}
