// The server's threads and child processes run outside Jest, and need a loader of their own.
process.execArgv.push('--require', require.resolve('../../dev/register.js'));
