import { useState } from "react";
import { useDebounce } from "use-debounce";

const DEBOUNCE_MS = 250;

/** `searchText` is the field's value; `search` is the request parameter, which is undefined when empty. */
export function useServerSearch() {
  const [searchText, setSearchText] = useState("");
  const [debouncedText] = useDebounce(searchText.trim(), DEBOUNCE_MS);
  return { searchText, setSearchText, search: debouncedText || undefined };
}
