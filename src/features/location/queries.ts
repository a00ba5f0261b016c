import type { Coordinates } from "../../domain/fields";
import { api } from "../../store/api";

export const { useLocationFixQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    locationFix: build.query<Coordinates | null, void>({
      query: () => (runtime) => runtime.storage.locationFix.get(),
      providesTags: ["location"],
    }),
  }),
});
