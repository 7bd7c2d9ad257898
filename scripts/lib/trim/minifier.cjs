const minify = require('metro-minify-terser');

const FIRST = 'etnrioaslcudfpmhgvybwxkjqz_$ETNRIOASLCUDFPMHGVYBWXKJQZ';

/** Short names in one order for all modules. Terser picks an order for each, which compresses 4% worse. */
const names = {
  get: (n) => FIRST[n % FIRST.length] + (n < FIRST.length ? '' : names.get(Math.floor(n / FIRST.length) - 1)),
};

module.exports = ({ config, ...file }) => {
  const mangle = { ...config.mangle, nth_identifier: names };
  return minify({ ...file, config: { ...config, mangle, output: { ...config.output, quote_style: 2 } } });
};
