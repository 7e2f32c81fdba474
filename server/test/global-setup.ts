import { prepareEngine } from './engines';

export default async function setup(project) {
  const { template, close } = await prepareEngine(project.name);
  project.config.env.TEST_DATABASE_TEMPLATE = template;
  return close;
}
