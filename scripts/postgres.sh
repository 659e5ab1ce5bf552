#!/usr/bin/env bash
# A throw-away PostgreSQL on loopback, from Debian's package.
#   postgres.sh start FOLDER        creates it if need be, and prints its address
#   postgres.sh stop FOLDER [MODE]  by default as if it had crashed
set -euo pipefail

bin=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
cd "$2"

# PostgreSQL refuses to run as root.
as=()
if ((EUID == 0)); then
  chown postgres .
  as=(runuser -u postgres --)
fi
postgres() { "${as[@]}" "$bin/$1" -D data "${@:2}" >/dev/null; }

if [[ $1 == stop ]]; then
  [[ ! -e data/postmaster.pid ]] || postgres pg_ctl stop --mode "${3:-immediate}"
  exit
fi

if [[ ! -e port ]]; then
  postgres initdb --auth trust --username postgres --encoding UTF8 --no-sync
  node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log('%s', s.address().port); s.close(); })" >port
fi
postgres pg_ctl start --wait --log log \
  --options "-p $(<port) -k $PWD -c listen_addresses=127.0.0.1 -c max_connections=300"
echo "postgres://postgres@127.0.0.1:$(<port)/postgres"
