import { useDebounce } from 'use-debounce';
import { useSearchDestinationsQuery } from '../api/generated/api';
import { roundPoint } from '../utils/mapGeometry';

const TYPING_DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;
// About 1 km: enough to rank results, without telling the geocoder where the driver is.
const POSITION_FRACTION_DIGITS = 2;

/** `results` is undefined until the first reply, and outdated while `isPending`. */
export default function useDestinationSearch(text, position) {
  const trimmedText = text.trim();
  const [searchText] = useDebounce(trimmedText, TYPING_DEBOUNCE_MS);
  const skip = searchText.length < MIN_QUERY_LENGTH;
  const { data, error, isFetching, refetch } = useSearchDestinationsQuery(
    {
      q: searchText,
      ...(position && roundPoint(position, POSITION_FRACTION_DIGITS)),
    },
    { skip },
  );
  const isPending = isFetching || searchText !== trimmedText;

  return {
    isActive: trimmedText.length >= MIN_QUERY_LENGTH,
    isPending,
    results: skip || error ? undefined : data?.items,
    error: isPending ? undefined : error,
    refetch,
  };
}
