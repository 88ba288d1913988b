import {Icon, type IconName} from './Icon';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';
import {openSheet, useCloseSheet} from './sheetStore';

export interface MenuAction {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Marks the current option, where the menu is a single choice. */
  isSelected?: boolean;
  onPress: () => void;
}

interface ActionMenuProps {
  title: string;
  subtitle?: string;
  actions: MenuAction[];
}

/** Opens a sheet of actions or options, which closes when one is pressed. */
export function openActionMenu(menu: ActionMenuProps): void {
  openSheet(<ActionMenu {...menu} />);
}

function ActionMenu({title, subtitle, actions}: ActionMenuProps) {
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={title} subtitle={subtitle} isFullBleed>
      {actions.map((action, index) => (
        <ListRow
          key={index}
          title={action.label}
          subtitle={action.description}
          icon={action.icon}
          isDestructive={action.isDestructive}
          isSelected={action.isSelected}
          hasDivider={index < actions.length - 1}
          trailing={
            action.isSelected ? <Icon name="check" color="primary" /> : null
          }
          onPress={() => {
            closeSheet();
            action.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
