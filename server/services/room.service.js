import { toDataURL } from "qrcode";

const THIS_MACHINE = /^https?:\/\/(?:localhost|127\.[\d.]+|\[::1\])(?::|$)/;

/** How phones reach this server: as the classroom command set it up, or else as the asker did. */
export async function describeRoom(ctx, askedAt) {
  const { serverUrl = askedAt, joinUrl = `${serverUrl}/app/` } = ctx.room ?? {};
  return {
    server_url: serverUrl,
    join_url: joinUrl,
    qr_code: await toDataURL(joinUrl, { width: 560, margin: 2 }),
    this_machine_only: THIS_MACHINE.test(serverUrl),
  };
}
