import { useMemo, useState } from "react";
import { normalizeSearchText } from "../utils/search";

/**
 * Filters `items` to those whose `getItemText(item)` contains every word of the search text.
 * `getItemText` must be a stable reference; the index is built on the first keystroke.
 */
export function useSearch(items, getItemText) {
  const [searchText, setSearchText] = useState("");
  // Not deferred: FlashList changes its layouts during render, so an interrupted render crashes it.
  const normalizedText = normalizeSearchText(searchText.trim());
  const isSearching = normalizedText !== "";

  const itemTexts = useMemo(
    () =>
      isSearching
        ? items?.map((item) => normalizeSearchText(getItemText(item)))
        : undefined,
    [items, getItemText, isSearching],
  );

  const results = useMemo(() => {
    if (!itemTexts) return items;
    const words = normalizedText.split(/\s+/);
    return items.filter((item, index) =>
      words.every((word) => itemTexts[index].includes(word)),
    );
  }, [items, itemTexts, normalizedText]);

  return { searchText, setSearchText, isSearching, results };
}
