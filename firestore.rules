rules_version = '2';

// Everything that is not listed is denied. Access follows the server-written users/{uid} document and not token
// claims, so that removing a member takes effect at once.
service cloud.firestore {
  match /databases/{database}/documents {
    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isMemberOf(teamId) {
      return request.auth != null && getCaller().isActive && getCaller().teamId == teamId;
    }

    function isManagerOf(teamId) {
      return isMemberOf(teamId) && getCaller().role == 'manager';
    }

    function isOwner(teamId, userId) {
      return isMemberOf(teamId) && request.auth.uid == userId;
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }


    function isValidProfile(user) {
      return isText(user.displayName, 80)
        && (user.photoUrl == null || (isText(user.photoUrl, 500) && user.photoUrl.matches('https?://[^?#]+/v1/media/[^?#]+')))
        && user.soundBySeverity.keys().toSet() == ['info', 'major', 'critical'].toSet()
        && user.soundBySeverity.values().hasOnly(['siren', 'klaxon', 'pulse', 'beacon', 'chime', 'ripple']);
    }

    match /users/{userId} {
      allow read: if isMemberOf(resource.data.teamId);
      allow update: if isOwner(resource.data.teamId, userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['displayName', 'photoUrl', 'soundBySeverity'])
        && isValidProfile(request.resource.data);
    }

    match /devices/{deviceId} {
      allow read: if isOwner(resource.data.teamId, resource.data.userId);
    }

    match /teams/{teamId} {
      allow get: if isMemberOf(teamId);

      match /{collection}/{documentId} {
        allow read: if isMemberOf(teamId)
          && collection in ['alerts', 'sources', 'shifts', 'rotations', 'swapRequests', 'handovers', 'chatChannels', 'messages'];
      }

      match /alerts/{alertId}/{collection}/{documentId} {
        allow read: if isMemberOf(teamId) && collection in ['audit', 'annotations', 'deliveries'];
      }

      match /dutySessions/{sessionId} {
        allow read: if isOwner(teamId, resource.data.userId) || isManagerOf(teamId);
      }

      match /messages/{messageId} {
        function isValidMessage(message) {
          return message.keys().toSet() == ['id', 'channelId', 'userId', 'text', 'sentAt'].toSet()
            && message.id == messageId
            && isText(message.text, 2000)
            && message.sentAt == request.time
            && (message.channelId == teamId || exists(/databases/$(database)/documents/teams/$(teamId)/alerts/$(message.channelId)));
        }

        allow create: if isOwner(teamId, request.resource.data.userId) && isValidMessage(request.resource.data);
      }
    }
  }
}
