import { listCollections, type Collection } from '@domain/library/collections';
import { sortEntries } from '@domain/library/library-entry';
import { useLibraryStore } from '@presentation/app/app-context';

export function useCollections(): Collection[] {
  const entriesById = useLibraryStore((state) => state.entriesById);
  const folders = useLibraryStore((state) => state.folders);
  return listCollections(sortEntries(entriesById), folders);
}
