import { type Href, router, useNavigation } from "expo-router";

/** Returns a function that pushes a screen and resolves when the caller's screen is back on top. */
export function useVisitScreen(): (href: Href) => Promise<void> {
  const navigation = useNavigation();
  return (href) =>
    new Promise((resolve) => {
      const unsubscribe = navigation.addListener("focus", () => {
        unsubscribe();
        resolve();
      });
      router.push(href);
    });
}
