rules_version = '2';

// A path without a rule is closed to every client: sign-in codes, rate limits, subscriptions,
// counters and the import's own records. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function getAccountPath() {
      return /databases/$(database)/documents/users/$(request.auth.uid);
    }

    function getAccount() {
      return get(getAccountPath()).data;
    }

    function hasAccount() {
      return request.auth != null && exists(getAccountPath());
    }

    // The tiers of this file mirror domain/src/access.ts.
    function hasTier(tiers) {
      return hasAccount()
        && getAccount().tier in tiers
        && getAccount().entitlementExpiresAt > request.time;
    }

    function hasPaidTier() {
      return hasTier(['silver', 'gold', 'platinum']);
    }

    function hasAllGames() {
      return hasTier(['gold', 'platinum']);
    }

    // A Silver query must filter on price, because rules do not filter results.
    function isPriceUnlocked() {
      return hasAllGames()
        || (hasPaidTier()
          && (resource.data.price == 1 || resource.data.price == getAccount().pricePoint));
    }

    function isMissingOrUnlocked() {
      return resource == null ? hasPaidTier() : isPriceUnlocked();
    }

    match /catalog/current {
      allow get: if hasAccount();
    }

    match /games/{gameId} {
      allow get: if isMissingOrUnlocked();
      allow list: if isPriceUnlocked();
    }

    match /gameDailies/{gameId} {
      allow get: if isMissingOrUnlocked();
      allow list: if isPriceUnlocked();
    }

    match /claims/{claimId} {
      allow get: if isMissingOrUnlocked();
      allow list: if isPriceUnlocked();
    }

    match /stores/{storeId} {
      allow get: if hasPaidTier();
    }

    match /claimPages/{pageIndex} {
      allow read: if hasAllGames();
    }

    match /snapshots/{date} {
      allow read: if hasPaidTier();
    }

    match /snapshotDetails/{date} {
      allow read: if hasAllGames();
    }

    match /scores/{date} {
      allow read: if hasTier(['platinum']);
    }

    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      // An ID token outlives its account by up to an hour, and must not recreate deleted data.
      function isOwnerWithAccount() {
        return isOwner() && hasAccount();
      }

      allow get: if isOwner();
      allow update: if isOwner() && isValidSettingsChange(request.resource.data, resource.data);

      match /tickets/{ticketId} {
        allow read: if isOwner();
        allow create, update: if isOwnerWithAccount()
          && isValidTicket(request.resource.data, userId);
        allow delete: if isOwnerWithAccount();
      }

      match /favorites/{gameId} {
        allow read: if isOwner();
        allow create, update: if isOwnerWithAccount()
          && isGameId(gameId)
          && request.resource.data == { 'userId': userId, 'gameId': gameId };
        allow delete: if isOwnerWithAccount();
      }

      match /pushTokens/{tokenId} {
        allow read: if isOwner();
        allow create, update: if isOwnerWithAccount() && isValidPushToken(request.resource.data);
        allow delete: if isOwnerWithAccount();
      }

      match /alertRules/{ruleId} {
        allow read: if isOwner();
      }

      match /askMessages/{messageId} {
        allow read: if isOwner();
      }

      match /notifications/{notificationId} {
        allow read: if isOwner();
      }
    }

    function hasExactFields(data, fieldNames) {
      return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
    }

    function isGameId(value) {
      return value is string && value.matches('[0-9]{1,6}');
    }

    // Accepts dollars from minimum through maximum that are exact to the cent.
    function isDollarAmount(value, minimum, maximum) {
      return value is number
        && value >= minimum
        && value <= maximum
        && math.round(value * 100) / 100.0 == value;
    }

    // timestamp.date fails, and so denies the request, for a date such as February 30.
    function isIsoDate(value) {
      return value is string
        && value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
        && timestamp.date(int(value[0:4]), int(value[5:7]), int(value[8:10])) is timestamp;
    }

    function isValidSettingsChange(user, storedUser) {
      return user.diff(storedUser).affectedKeys()
          .hasOnly(['weeklyLimit', 'pushEnabled', 'favoriteNotificationsEnabled'])
        && (user.weeklyLimit == null || isDollarAmount(user.weeklyLimit, 0.01, 10000))
        && user.pushEnabled is bool
        && user.favoriteNotificationsEnabled is bool;
    }

    function isValidPrize(ticket) {
      return ticket.result == 'win'
        ? isDollarAmount(ticket.prizeAmount, 0.01, 100000000)
        : ticket.result in ['pending', 'loss'] && ticket.prizeAmount == 0;
    }

    // Mirrors domain/src/ticket.ts.
    function isValidTicket(ticket, userId) {
      return hasExactFields(ticket, [
          'userId', 'gameId', 'barcode', 'purchasedAt', 'cost', 'result', 'prizeAmount', 'note',
          'createdAt'
        ])
        && ticket.userId == userId
        && isGameId(ticket.gameId)
        && (ticket.barcode == null || ticket.barcode.matches('[0-9]{4,14}'))
        && isIsoDate(ticket.purchasedAt)
        && isDollarAmount(ticket.cost, 0.01, 100)
        && isValidPrize(ticket)
        && ticket.note is string
        // The pattern counts code points, where size() would count an emoji twice.
        && ticket.note.matches('(?s).{0,200}')
        && ticket.createdAt is int
        && ticket.createdAt >= 0;
    }

    function isValidPushToken(data) {
      return hasExactFields(data, ['token'])
        && data.token is string
        && data.token.size() > 0
        && data.token.size() <= 4096;
    }
  }
}
