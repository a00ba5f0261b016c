import { router } from "expo-router";
import type { ReactElement } from "react";

import { strings } from "../../i18n";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Row } from "../../ui/Row";
import { Tag } from "../../ui/Tag";
import { ThumbnailCollage } from "../../ui/ThumbnailCollage";
import { PRO_COVERS } from "../pro/proArt";
import { useIsPaymentPendingQuery } from "../pro/queries";
import { useSettings } from "./useSettings";

export function ProCard(): ReactElement {
  const text = strings.settings;
  const { proUnlocked } = useSettings();
  const { data: isPaymentPending } = useIsPaymentPendingQuery();

  return (
    <Card>
      <ThumbnailCollage sources={PRO_COVERS} height={88} />
      {proUnlocked ? (
        <Row
          title={strings.pro.name}
          subtitle={text.proUnlocked}
          tag={<Tag icon="check" label={text.proUnlockedTag} color="success" />}
        />
      ) : (
        <Row
          title={strings.pro.name}
          subtitle={isPaymentPending ? strings.pro.pendingTitle : text.proLocked}
          action={<Button isCompact label={text.seePro} onPress={() => router.push("/purchase")} />}
        />
      )}
    </Card>
  );
}
