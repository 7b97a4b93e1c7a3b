import { buildDevServer } from '../../dev/scripts/devServer';

export default buildDevServer;
