import { useOverlay } from '@/app/providers/OverlayProvider';
import { Column } from './Layout';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuOption extends Pick<ListRowProps, 'icon' | 'subtitle' | 'tone'> {
  title: string;
  onSelect: () => void;
}

/** Returns a function that shows a sheet of actions. */
export function useMenu(): (title: string, options: MenuOption[]) => Promise<void> {
  const showOverlay = useOverlay();
  return async (title, options) => {
    const selectedOption = await showOverlay<MenuOption>((closeOverlay) => (
      <Sheet title={title} onDismiss={closeOverlay}>
        <Column>
          {options.map((option) => (
            <ListRow
              key={option.title}
              {...option}
              trailing={null}
              onPress={() => closeOverlay(option)}
            />
          ))}
        </Column>
      </Sheet>
    ));
    selectedOption?.onSelect();
  };
}
