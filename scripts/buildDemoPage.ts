import {build} from 'esbuild';

await build({
  entryPoints: ['index.html', 'style.css', 'main.ts'].map(file => `apps/demo/src/${file}`),
  outdir: 'apps/demo/dist',
  bundle: true,
  minify: true,
  format: 'esm',
  loader: {'.html': 'copy', '.ttf': 'file'},
});
