import type { SkImage } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";

import { decodeImage, type ImageSource } from "../../render/decodeImage";
import { logFailure } from "../../services/logger";
import { useRuntime } from "../../store/StoreProvider";

export type PreviewImage = { status: "loading" | "failed" } | { status: "ready"; image: SkImage };

/** Decodes the crop that the screen gets, and disposes it on unmount. `source` must not change. */
export function usePreviewImage({ uri, width, height }: ImageSource): PreviewImage {
  const { services } = useRuntime();
  const [preview, setPreview] = useState<PreviewImage>({ status: "loading" });

  useEffect(() => {
    let isMounted = true;
    const decoding = services.systemWallpaper
      .getScreenSize()
      .then((screenSize) => decodeImage(services, { uri, width, height }, screenSize));
    decoding.then(
      (image) => isMounted && setPreview({ status: "ready", image }),
      (cause: unknown) => {
        logFailure(`Cannot load the preview of ${uri}`, cause);
        setPreview({ status: "failed" });
      },
    );
    return () => {
      isMounted = false;
      // A recorded picture holds its own reference, so the view can still draw its last frame.
      decoding.then(
        (image) => image.dispose(),
        () => undefined,
      );
    };
  }, [services, uri, width, height]);

  return preview;
}
