import {
  getRevocationNotice,
  isPaymentPending,
  type RevocationNotice,
} from "../../storage/purchaseState";
import { api } from "../../store/api";
import { getProPrice } from "./purchases";

export const { useIsPaymentPendingQuery, useProPriceQuery, useRevocationNoticeQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      isPaymentPending: build.query<boolean, void>({
        query: () => (runtime) => isPaymentPending(runtime.services.keyValueStore),
        providesTags: ["settings"],
      }),
      proPrice: build.query<string, void>({
        query: () => getProPrice,
        keepUnusedDataFor: 0,
      }),
      revocationNotice: build.query<RevocationNotice | null, void>({
        query: () => (runtime) => getRevocationNotice(runtime.services.keyValueStore),
        providesTags: ["settings"],
      }),
    }),
  });
