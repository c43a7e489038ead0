#!/usr/bin/env bash
# Runs these tests on a pretend server: this machine as seen from namespaces of its own. They have
# loopback as their only network, their writes to the system go to a scratch folder, and their
# processes end with them. Needs root, caddy, pebble, iproute2, openssl, curl, systemd's tools and rclone.
set -euo pipefail
cd "$(dirname "$0")/../.."

if [ $$ != 1 ]; then
  SETUP_SCRATCH=$(mktemp -d)
  export SETUP_SCRATCH
  trap 'rm -rf "$SETUP_SCRATCH"' EXIT
  unshare --mount --net --pid --fork --kill-child --mount-proc bash test/setup/run.sh "$@"
  exit
fi

umask 022
ip link set lo up
for folder in /etc /var/lib /var/log; do
  layer=$SETUP_SCRATCH/${folder//\//-}
  mkdir "$layer" "$layer-work"
  mount -t overlay overlay -o "lowerdir=$folder,upperdir=$layer,workdir=$layer-work" "$folder"
done
# It may be a link to a folder that has no overlay.
rm -f /etc/resolv.conf
echo 'nameserver 127.0.0.1' >/etc/resolv.conf

# An install that every user can read, wherever the checkout and Node are.
mount -t tmpfs -o mode=755 tmpfs /mnt
mkdir -p /mnt/{dist,node_modules,services}
touch /mnt/node
mount --bind -o ro dist /mnt/dist
mount --bind -o ro node_modules /mnt/node_modules
mount --bind -o ro "$(node -p process.execPath)" /mnt/node

# The DNS, in which every name is 127.0.0.1, and the certificate authority.
pebble-challtestsrv -dns01 127.0.0.1:53 -management 127.0.0.1:8055 \
  -defaultIPv6 '' -http01 '' -https01 '' -tlsalpn01 '' >/mnt/services/dns.log 2>&1 &
openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=pebble -addext subjectAltName=IP:127.0.0.1 \
  -keyout /mnt/pebble.key -out /mnt/pebble.pem 2>/dev/null
PEBBLE_VA_NOSLEEP=1 PEBBLE_WFE_NONCEREJECT=0 pebble -config test/setup/pebble.json \
  -dnsserver 127.0.0.1:53 >/mnt/services/pebble.log 2>&1 &
curl -sf --noproxy '*' --retry 20 --retry-connrefused --retry-delay 1 --cacert /mnt/pebble.pem \
  -o /mnt/authority.pem https://127.0.0.1:15000/roots/0

NODE_EXTRA_CA_CERTS=/mnt/authority.pem PATH=$PWD/test/setup/bin:$PATH npx playwright test --config test/setup "$@"
