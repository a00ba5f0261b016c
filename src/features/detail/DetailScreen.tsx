import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import type { Wallpaper } from "../../domain/wallpaper";
import { Banner } from "../../ui/Banner";
import { Icon } from "../../ui/Icon";
import { navigateBack } from "../../ui/navigateBack";
import { Thumbnail } from "../../ui/Thumbnail";
import { radius } from "../../ui/tokens";
import { HelpButton } from "../help/HelpButton";
import { KIND_ICONS } from "../library/wallpaperLabels";
import { DetailActions } from "./DetailActions";
import { DetailCaption } from "./DetailCaption";
import { NeighborPager } from "./NeighborPager";
import { PictureScreen } from "./PictureScreen";
import { useWallpaperDetailQuery, type WallpaperDetail } from "./queries";
import { getUnusableNotice } from "./unusableNotice";
import { WallpaperFallback } from "./WallpaperFallback";
import { WallpaperPicture } from "./WallpaperPicture";

interface DetailScreenProps {
  initialWallpaperId: string;
  listId: string | null;
}

export function DetailScreen({ initialWallpaperId, listId }: DetailScreenProps): ReactElement {
  const [wallpaperId, setWallpaperId] = useState(initialWallpaperId);
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion());
  const [undecodableIds, setUndecodableIds] = useState<readonly string[]>([]);
  const query = useWallpaperDetailQuery({ wallpaperId, listId });
  // A deleted wallpaper stays on screen until its neighbor has loaded.
  const [detail, setDetail] = useState<WallpaperDetail | null>(null);
  if (query.data && query.data !== detail) setDetail(query.data);
  if (!detail) return <WallpaperFallback query={query} />;

  const { wallpaper, previous, next } = detail;
  const isUsable = detail.isAvailable && !undecodableIds.includes(wallpaper.id);

  function showNeighbor(): void {
    const neighbor = next ?? previous;
    if (neighbor) setWallpaperId(neighbor.id);
    else navigateBack();
  }

  function renderPage(page: Wallpaper): ReactElement {
    const isCurrent = page.id === wallpaper.id;
    if (isCurrent && !isUsable) {
      return (
        <View style={styles.centered}>
          <View style={styles.unusableIcon}>
            <Icon name={getUnusableNotice(page).icon} size={96} />
          </View>
        </View>
      );
    }
    return (
      <>
        <WallpaperPicture
          wallpaper={page}
          isPlaying={isCurrent && isPlaying}
          onError={() => setUndecodableIds((ids) => [...ids, page.id])}
        />
        {page.kind === "live" && (
          <View style={styles.centered}>
            <Thumbnail
              source={page.thumbUri}
              width={200}
              height={250}
              borderRadius={radius.sheet}
              placeholderIcon={KIND_ICONS.live}
              style={styles.liveThumbnail}
            />
          </View>
        )}
      </>
    );
  }

  return (
    <PictureScreen
      actions={<HelpButton topic="detail" />}
      background={
        <NeighborPager
          wallpaper={wallpaper}
          previous={previous}
          next={next}
          onSelect={setWallpaperId}
          renderPage={renderPage}
        />
      }
      bottom={
        <>
          {!isUsable && <Banner tone="warning" {...getUnusableNotice(wallpaper)} />}
          <DetailCaption detail={detail} />
          <DetailActions
            detail={detail}
            isUsable={isUsable}
            isPlaying={isPlaying}
            onPlayingChange={setIsPlaying}
            onDeleted={showNeighbor}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  centered: { flex: 1, alignItems: "center", justifyContent: "center", paddingBottom: 140 },
  unusableIcon: { marginBottom: 80, opacity: 0.25 },
  liveThumbnail: { borderRadius: radius.sheet, boxShadow: "0 12px 40px rgba(0, 0, 0, 0.4)" },
});
