const fastCheck = require('fast-check');

fastCheck.configureGlobal({ seed: 20270110 });
