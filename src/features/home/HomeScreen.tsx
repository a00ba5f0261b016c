import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { EngineStatus } from "../../engine/types";
import { strings } from "../../i18n";
import { useEngineStatusQuery } from "../../store/queries";
import { Button } from "../../ui/Button";
import { ErrorState } from "../../ui/ErrorState";
import { IconButton } from "../../ui/IconButton";
import { Text } from "../../ui/Text";
import { sizes, spacing } from "../../ui/tokens";
import { WallpaperScreen } from "../../ui/WallpaperScreen";
import { HelpButton } from "../help/HelpButton";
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

function Invitation(): ReactElement {
  return (
    <View style={styles.invitation}>
      <Text align="center">{text.tagline}</Text>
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
        actions={
          <>
            {status.lastChangeAtMs !== null && (
              <IconButton
                variant="round"
                size={sizes.touchTarget}
                icon="history"
                label={text.history}
                onPress={() => router.navigate("/history")}
              />
            )}
            <HelpButton topic="home" />
          </>
        }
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
              <Invitation />
            )}
            <NavigationBar />
          </>
        }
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
  invitation: { gap: spacing.lg, paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
});
