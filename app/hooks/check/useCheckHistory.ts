import { useStoredValue } from '@/app/hooks/ui/useStoredValue';
import { normalizeSerial } from '@/app/schemas/serial';
import { storedCheckHistory, type HistoryEntry } from '@/app/storage/checkHistory';

const MAX_ENTRY_COUNT = 100;

interface CheckHistory {
  /** Newest first. */
  entries: HistoryEntry[];
  addEntry: (entry: HistoryEntry) => void;
  removeEntry: (entry: HistoryEntry) => void;
  clearEntries: () => void;
}

/** Equal for two checks of the same watch, however the serial was typed. */
export function getEntryKey(entry: HistoryEntry): string {
  return 'code' in entry ? entry.code : `${entry.brand} ${normalizeSerial(entry.serial)}`;
}

function excludeEntry(entries: HistoryEntry[], excludedEntry: HistoryEntry): HistoryEntry[] {
  return entries.filter((entry) => getEntryKey(entry) !== getEntryKey(excludedEntry));
}

export function useCheckHistory(): CheckHistory {
  const [entries = [], updateEntries] = useStoredValue(storedCheckHistory);
  return {
    entries,
    addEntry: (entry) =>
      updateEntries((current) =>
        [entry, ...excludeEntry(current, entry)].slice(0, MAX_ENTRY_COUNT),
      ),
    removeEntry: (entry) => updateEntries((current) => excludeEntry(current, entry)),
    clearEntries: () => updateEntries(() => []),
  };
}
