import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { strings } from "../../i18n";
import { common } from "../../i18n/common";
import { logFailure } from "../../services/logger";
import { useRuntime } from "../../store/StoreProvider";
import { Banner } from "../../ui/Banner";
import { Button } from "../../ui/Button";
import { spacing } from "../../ui/tokens";
import { useAction } from "../../ui/useAction";
import { buyPro } from "./purchases";
import { useIsPaymentPendingQuery, useProPriceQuery } from "./queries";
import { useRestorePurchase } from "./useRestorePurchase";

const text = strings.pro;

/** The Buy button in each state of the store and of the payment. */
export function PurchaseControls(): ReactElement {
  const runtime = useRuntime();
  const { data: price, isError, refetch } = useProPriceQuery();
  const { data: isPaymentPending } = useIsPaymentPendingQuery();
  const [hasFailed, setHasFailed] = useState(false);
  const restore = useRestorePurchase();
  const reloadPrice = useAction(refetch, text.restoreFailed);
  const buy = useAction(async () => {
    setHasFailed(false);
    try {
      await buyPro(runtime);
    } catch (cause) {
      logFailure("Buying Pro failed", cause);
      setHasFailed(true);
    }
  }, text.failedTitle);

  if (isPaymentPending) {
    return (
      <>
        <Banner icon="hourglass_top" title={text.pendingTitle} message={text.pendingMessage} />
        <Button label={text.checkPayment} isLoading={restore.isRunning} onPress={restore.run} />
      </>
    );
  }
  if (isError) {
    return (
      <>
        <Banner
          tone="warning"
          icon="cloud_off"
          title={text.unavailableTitle}
          message={text.unavailableMessage}
        />
        <Button label={common.retry} icon="refresh" onPress={reloadPrice.run} />
      </>
    );
  }
  return (
    <>
      {hasFailed && <Banner tone="error" title={text.failedTitle} message={text.failedMessage} />}
      <View style={styles.buttons}>
        <Button
          label={price === undefined ? text.loadingPrice : text.buy(price)}
          isLoading={price === undefined || buy.isRunning}
          onPress={buy.run}
        />
        <Button
          isCompact
          variant="text"
          label={text.restore}
          isLoading={restore.isRunning}
          onPress={restore.run}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginBottom: -spacing.sm },
});
