import type { ListRowProps } from '@/components/ui/ListRow';
import { useForget } from '@/hooks/privacy/useForget';

/** The row for a house's menu and a person's. */
export function useForgetItem(houseId: string, leave?: () => void): ListRowProps {
  const forget = useForget();
  return {
    glyph: 'forget',
    tone: 'danger',
    label: 'Forget this household',
    detail: 'When they ask you to keep nothing about them',
    onPress: () => forget(houseId, leave),
  };
}
