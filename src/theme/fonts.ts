import { ADLaMDisplay_400Regular } from '@expo-google-fonts/adlam-display/400Regular';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';

/** Imported per weight, because a package's index bundles all of its font files. */
export const fontAssets = { ADLaMDisplay_400Regular, Roboto_400Regular, Roboto_500Medium };
