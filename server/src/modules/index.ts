import { appointmentsModule } from './appointments/routes';
import { authModule } from './auth/routes';
import { callsModule } from './calls/routes';
import { careLinksModule } from './careLinks/routes';
import { drugsModule } from './drugs/routes';
import { healthModule } from './health/routes';
import { importsModule } from './imports/routes';
import { notificationsModule } from './notifications/routes';
import { passkeysModule } from './passkeys/routes';
import { profileModule } from './profile/routes';
import type { ServerModule } from './serverModule';
import { syncModule } from './sync/routes';

export const serverModules: ServerModule[] = [
  appointmentsModule,
  authModule,
  callsModule,
  careLinksModule,
  drugsModule,
  healthModule,
  importsModule,
  notificationsModule,
  passkeysModule,
  profileModule,
  syncModule,
];
