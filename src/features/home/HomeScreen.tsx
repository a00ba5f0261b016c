import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { EngineStatus } from "../../engine/types";
import { strings } from "../../i18n";
import { useEngineStatusQuery } from "../../store/queries";
import { Button } from "../../ui/Button";
import { ErrorState } from "../../ui/ErrorState";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { WallpaperScreen } from "../../ui/WallpaperScreen";
import { LiveBanners } from "../live/LiveBanners";
import { ThemeNeedBanners } from "../permissions/ThemeNeedBanners";
import { RevocationBanner } from "../pro/RevocationBanner";
import { FailureBanner } from "./FailureBanner";
import { HomeHeader } from "./HomeHeader";
import { HomeWallpaper } from "./HomeWallpaper";
import { NavigationBar } from "./NavigationBar";
import { PictureActions } from "./PictureActions";
import { StatusCard } from "./StatusCard";
import { useSkipActions } from "./useSkipActions";
import { WhySheet } from "./WhySheet";

const text = strings.home;

function ThemePrompt(): ReactElement {
  return (
    <View style={styles.themePrompt}>
      <Text align="center" maxFontSizeMultiplier={1.5} style={styles.tagline}>
        {strings.common.tagline}
      </Text>
      <Button label={text.chooseTheme} onPress={() => router.navigate("/themes")} />
    </View>
  );
}

function LoadedHome({ status }: { status: EngineStatus }): ReactElement {
  const { activeTheme, currentWallpaper } = status;
  const skipActions = useSkipActions();
  const [isExplaining, setIsExplaining] = useState(false);

  return (
    <>
      <WallpaperScreen
        backIcon={null}
        background={
          <HomeWallpaper
            wallpaper={currentWallpaper}
            skipActions={activeTheme ? skipActions : undefined}
          />
        }
        top={<HomeHeader status={status} onExplain={() => setIsExplaining(true)} />}

        bottom={
          <>
            <RevocationBanner />
            <ThemeNeedBanners />
            <LiveBanners />
            <FailureBanner status={status} onRetry={skipActions.showNext} />
            {activeTheme && currentWallpaper && (
              <PictureActions
                wallpaper={currentWallpaper}
                hasPrevious={status.hasPrevious}
                onPrevious={skipActions.showPrevious}
              />
            )}
            {activeTheme ? (
              <StatusCard status={status} onChangeNow={skipActions.showNext} />
            ) : (
              <ThemePrompt />
            )}
          </>
        }
        footer={<NavigationBar />}
        isBottomOnCards={activeTheme !== null}
      />
      {activeTheme && isExplaining && (
        <WhySheet themeId={activeTheme.id} onClose={() => setIsExplaining(false)} />
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { data: status, isError, refetch } = useEngineStatusQuery();
  if (status) return <LoadedHome status={status} />;
  return (
    <WallpaperScreen backIcon={null} background={null} bottom={isError && <NavigationBar />}>
      {isError && <ErrorState onRetry={refetch} />}
    </WallpaperScreen>
  );
}

const styles = StyleSheet.create({
  themePrompt: { gap: spacing.lg, paddingBottom: spacing.xs },
  tagline: { alignSelf: "center", maxWidth: 244 },
});
