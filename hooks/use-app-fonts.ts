// One import per weight: the package's index would bundle all seven.
import { IBMPlexSansArabic_400Regular } from "@expo-google-fonts/ibm-plex-sans-arabic/400Regular";
import { IBMPlexSansArabic_500Medium } from "@expo-google-fonts/ibm-plex-sans-arabic/500Medium";
import { IBMPlexSansArabic_600SemiBold } from "@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold";
import { IBMPlexSansArabic_700Bold } from "@expo-google-fonts/ibm-plex-sans-arabic/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";

import { FONT_FAMILIES } from "@/constants/theme";

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: IBMPlexSansArabic_400Regular,
  [FONT_FAMILIES.medium]: IBMPlexSansArabic_500Medium,
  [FONT_FAMILIES.semibold]: IBMPlexSansArabic_600SemiBold,
  [FONT_FAMILIES.bold]: IBMPlexSansArabic_700Bold,
  ...Ionicons.font,
};

/** Returns true once loading has ended. After an error the app runs with the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || error !== null;
}
