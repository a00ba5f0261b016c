import { getRevocationNotice, type RevocationNotice } from "../../storage/revocationNotice";
import { api } from "../../store/api";
import { getProOffer, type ProOffer } from "./purchases";

export const { useProOfferQuery, useRevocationNoticeQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    proOffer: build.query<ProOffer, void>({
      query: () => getProOffer,
      keepUnusedDataFor: 0,
    }),
    revocationNotice: build.query<RevocationNotice | null, void>({
      query: () => (runtime) => getRevocationNotice(runtime.services.keyValueStore),
      providesTags: ["settings"],
    }),
  }),
});
