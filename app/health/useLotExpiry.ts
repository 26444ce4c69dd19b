import { useState } from 'react';

import type { Day } from '@/src/records/days';
import { fold } from '@/src/records/text';

interface LotValues {
  lot: string;
  lotExpiry: Day;
}

interface LotHandlers {
  handleLotChange(lot: string): void;
  handleExpiryChange(lotExpiry: Day): void;
}

/**
 * Ties a prefilled expiry date to its lot: typing another lot clears the date, and retyping the original
 * restores it. A date that the user picked is kept. `current` holds the form's values as last rendered.
 */
export function useLotExpiry(current: LotValues, setExpiry: (lotExpiry: Day) => void): LotHandlers {
  const [pickedExpiry, setPickedExpiry] = useState<Day>();
  const [replaced, setReplaced] = useState<LotValues>();

  function handleLotChange(lot: string): void {
    if (!current.lotExpiry) {
      if (replaced && fold(lot) === fold(replaced.lot)) setExpiry(replaced.lotExpiry);
    } else if (current.lotExpiry !== pickedExpiry && fold(lot) !== fold(current.lot)) {
      setReplaced(current);
      setExpiry('');
    }
  }

  return { handleLotChange, handleExpiryChange: setPickedExpiry };
}
