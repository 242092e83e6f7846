export function putSubscription(user, { site, module }, onNew = true) {
  return user.client
    .put('/preferences/subscriptions')
    .send({ siteId: site.id, moduleIds: [module.id], onNew });
}

export function putStatusEmails(user, onStatus) {
  return user.client.put('/preferences/status-emails').send({ onStatus });
}
