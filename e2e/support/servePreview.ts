import { execFileSync } from 'node:child_process';
import path from 'node:path';
import express, { static as serveStatic } from 'express';
import { basePort, ports } from './addresses';

const outputDirectory = path.resolve(`dev/preview/dist/${basePort}`);

execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
  cwd: 'dev/preview',
  env: { ...process.env, EXPO_OFFLINE: '1' },
  stdio: 'inherit',
});
express().use(serveStatic(outputDirectory)).listen(ports.preview, '127.0.0.1');
