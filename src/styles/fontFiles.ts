import { fonts } from "./tokens";

export const FONT_FILES: Record<string, number> = {
  [fonts.regular]: require("@expo-google-fonts/geist/400Regular/Geist_400Regular.ttf"),
  [fonts.medium]: require("@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf"),
  [fonts.strong]: require("@expo-google-fonts/geist/600SemiBold/Geist_600SemiBold.ttf"),
  [fonts.mono]: require("@expo-google-fonts/geist-mono/400Regular/GeistMono_400Regular.ttf"),
  [fonts.hangulRegular]: require("pretendard/dist/public/static/Pretendard-Regular.otf"),
  [fonts.hangulStrong]: require("pretendard/dist/public/static/Pretendard-SemiBold.otf"),
};
