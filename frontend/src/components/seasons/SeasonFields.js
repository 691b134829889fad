import { DateField, TextField } from '../ui';

export const SeasonFields = ({ form }) => (
  <>
    <TextField
      label="Season name"
      placeholder="Summer"
      autoCapitalize="words"
      onSubmit={form.submit}
      {...form.field('name')}
    />
    <DateField label="First day" {...form.field('startDate')} />
    <DateField label="Last day" {...form.field('endDate')} />
  </>
);
