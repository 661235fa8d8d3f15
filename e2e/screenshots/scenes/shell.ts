import { defineScene } from '../scene';

export default [
  defineScene({
    name: 'startup-error',
    role: null,
    async runSteps({ page }) {
      await page.evaluate(() => window.phone?.session.store.setState({ status: 'failed' }));
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  }),
];
