import { tell } from '@/lib/stores/overlay.store';

export function explainSecretsFailure(): Promise<void> {
  return tell(
    'Nothing was changed',
    'Doorbook could not use the phone’s secure store. Try again, and again after restarting the phone.',
  );
}
