import type { AppContext } from '../context';
import type { Route } from '../http/route';
import type { Job } from '../jobs';
import type { ClientEvent, ServerEvent, SocketUser } from '../realtime/events';

/** Everything that one feature adds to the server. */
export interface ServerModule {
  routes: Route[];
  clientEvents?: ClientEvent[];
  serverEvents?: ServerEvent[];
  handleDisconnect?: (context: AppContext, user: SocketUser) => Promise<void>;
  jobs?: Job[];
}
