// Runs Jest and then Playwright, and ends with one line for both.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

const SUITES = [
  {
    command: 'npm run test:jest -- --json --outputFile=test-results/jest.json',
    report: 'test-results/jest.json',
    count: (report) => [report.numPassedTests, report.numFailedTests + report.numRuntimeErrorTestSuites],
  },
  {
    command: 'npm run test:browser',
    report: 'test-results/browser.json',
    count: ({ stats }) => [stats.expected, stats.unexpected + stats.flaky],
  },
];

rmSync('test-results', { recursive: true, force: true });
mkdirSync('test-results');

const total = { passed: 0, failed: 0 };
for (const { command, report, count } of SUITES) {
  const { status } = spawnSync(command, { shell: true, stdio: 'inherit' });
  const [passed, failed] = existsSync(report) ? count(JSON.parse(readFileSync(report, 'utf8'))) : [0, 1];
  total.passed += passed;
  total.failed += status === 0 ? failed : Math.max(failed, 1);
}
console.log(`\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
