import { useTemplate } from '../../hooks/imports/useSpreadsheetSource';
import { Button } from '../ui';

export const TemplateButton = () => (
  <Button kind="link" icon="download" label="Get a template" onPress={useTemplate()} />
);
