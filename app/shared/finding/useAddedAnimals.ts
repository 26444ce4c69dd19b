import { useNavigator } from '@/app/navigation/routes';
import { useRanchStore } from '@/src/hooks/useRanch';
import type { Animal } from '@/src/ranch/herd/animal';

/**
 * Returns a function to call just before opening the animal form. When this screen next gets focus,
 * `onAdded` receives the animals that this user added in between, if any.
 */
export function useAddedAnimals(): (onAdded: (animals: Animal[]) => void) => void {
  const navigator = useNavigator();
  const store = useRanchStore();
  return (onAdded) => {
    const existingIds = new Set(
      store.ranch
        .getState()
        .all('animals')
        .map(({ id }) => id),
    );
    const unsubscribe = navigator.addListener('focus', () => {
      unsubscribe();
      const ranch = store.ranch.getState();
      const added = ranch
        .animals()
        .filter(({ id, record }) => !existingIds.has(id) && record.createdBy === ranch.userId);
      if (added.length > 0) onAdded(added);
    });
  };
}
