// Lets this file import another TypeScript file.
import 'tsx/cjs';
import { createExpoConfig } from '../../app/app.config';

export default createExpoConfig({
  name: 'Edital à Vista (dev)',
  applicationId: 'br.com.editalavista.dev',
  scheme: 'editalavista-dev',
});
