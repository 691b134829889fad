import { closeSheet, openSheet } from '../../store/overlay';
import { Icon } from './Icon';
import { ListItem } from './ListItem';
import { Stack } from './Stack';

/** Opens a sheet of `options`, each ListItem's props with an `onPress` and perhaps `isChosen`. */
export function offerChoices(title, options) {
  const content = (
    <Stack gap="none">
      {options.filter(Boolean).map(({ onPress, isChosen, ...item }, index) => (
        <ListItem
          key={index}
          {...item}
          aria-current={isChosen}
          onPress={() => {
            closeSheet();
            onPress();
          }}
        >
          {isChosen ? <Icon name="tick" tone="action" /> : null}
        </ListItem>
      ))}
    </Stack>
  );
  openSheet({ title, content });
}
