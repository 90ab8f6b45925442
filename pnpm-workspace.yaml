packages:
  - core
  - backend
  - frontend
  - e2e
  - bench

engineStrict: true
saveExact: true
# Every native dependency ships its binaries, and the root's `prepare` itself calls pnpm.
ignoreScripts: true
# `npm install` may have filled node_modules first.
confirmModulesPurge: false
updateNotifier: false

overrides:
  # Later releases of these need Node 22.
  sax: ^1.4.1
  content-disposition: ^2.0.1
  file-type: ^21.3.0
  light-my-request>cookie: ^1.0.1
