rules_version = '2';

// Whatever is not allowed here is the server's alone: share links, tokens, link and adapter state.
// The shapes mirror the schemas in core/src/account.ts, place.ts and commute.ts.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    // A pattern counts code points, as the schemas do, so both take an emoji as one character.
    function isLine(text, maxLength) {
      return text is string
        && text.matches('\\P{Cc}{1,' + string(maxLength) + '}')
        && text == text.trim();
    }

    function isMobile(phone) {
      return phone is string && phone.matches('[6-9][0-9]{9}');
    }

    function isDegrees(angle, limit) {
      return angle is number && angle >= -limit && angle <= limit;
    }

    match /cities/{cityId} {
      allow read: if isSignedIn();
    }

    match /partners/{partnerId} {
      allow read: if isSignedIn();
    }

    match /users/{uid} {
      function isOwner() {
        return isSignedIn() && request.auth.uid == uid;
      }

      // A token outlives a deleted account by up to an hour, and must bring nothing back.
      function isOwnerWithAccount() {
        return isOwner() && exists(/databases/$(database)/documents/users/$(uid));
      }

      function isProfileEdit(user) {
        return user.diff(resource.data).affectedKeys().hasOnly(['name', 'phone', 'homeCityId'])
          && isLine(user.name, 60)
          && (!('phone' in user) || isMobile(user.phone))
          && (!('homeCityId' in user) || isLine(user.homeCityId, 128));
      }

      allow get: if isOwner();
      allow update: if isOwner() && isProfileEdit(request.resource.data);

      match /places/{placeId} {
        // Home and Work have their kind as their id, so there is one of each.
        function isPlace(place) {
          return place.keys().hasOnly(['label', 'kind', 'lat', 'lng', 'address'])
            && place.kind == (placeId in ['home', 'work'] ? placeId : 'custom')
            && isLine(place.label, 30)
            && isLine(place.address, 300)
            && isDegrees(place.lat, 90)
            && isDegrees(place.lng, 180);
        }

        // Fifty ids, so fifty places. A place with an older, random id can still be edited.
        function isPlaceId() {
          return placeId.matches('home|work|[1-9]|[1-3][0-9]|4[0-8]');
        }

        allow read: if isOwner();
        allow create: if isOwnerWithAccount() && isPlaceId() && isPlace(request.resource.data);
        allow update: if isOwnerWithAccount() && isPlace(request.resource.data);
        allow delete: if isOwnerWithAccount();
      }

      match /contacts/{contactId} {
        // Looks at the state after the write, so that one batch cannot add a number twice.
        function repeats(phone, otherId) {
          let other = /databases/$(database)/documents/users/$(uid)/contacts/$(otherId);
          return otherId != contactId && existsAfter(other) && getAfter(other).data.phone == phone;
        }

        function isDuplicate(phone) {
          return repeats(phone, '1') || repeats(phone, '2') || repeats(phone, '3')
            || repeats(phone, '4') || repeats(phone, '5');
        }

        // Five ids, so five contacts.
        function isContact(contact) {
          return contactId in ['1', '2', '3', '4', '5']
            && contact.keys().hasOnly(['name', 'phone'])
            && isLine(contact.name, 60)
            && isMobile(contact.phone)
            && !isDuplicate(contact.phone);
        }

        allow read: if isOwner();
        allow create, update: if isOwnerWithAccount() && isContact(request.resource.data);
        allow delete: if isOwnerWithAccount();
      }

      match /commutes/{commuteId} {
        // Looks at the state after the write, which can also change the place's id.
        function isSavedPlace(placeId) {
          return placeId is string
            && placeId.matches('[A-Za-z0-9_-]{1,128}')
            && existsAfter(/databases/$(database)/documents/users/$(uid)/places/$(placeId));
        }

        function isWeekdays(days) {
          return days is list
            && days.size() > 0
            && days.size() == days.toSet().size()
            && days.hasOnly([1, 2, 3, 4, 5, 6, 7]);
        }

        function isMinuteOfDay(minute) {
          return minute is int && minute >= 0 && minute < 1440 && minute % 5 == 0;
        }

        function isIsoTime(time) {
          return time is string
            && time.matches('[0-9]{4}(-[0-9]{2}){2}T[0-9]{2}(:[0-9]{2}){2}[.][0-9]{3}Z');
        }

        function isSkip(skip) {
          return skip is map
            && skip.keys().hasOnly(['from', 'until'])
            && isIsoTime(skip['from'])
            && isIsoTime(skip.until);
        }

        // Ten ids, so ten commutes.
        function isCommute(commute) {
          return commuteId.matches('[1-9]|10')
            && commute.keys().hasOnly([
              'fromPlaceId', 'toPlaceId', 'days', 'leaveMinute', 'returnMinute',
              'reminderLeadMin', 'skip', 'createdAt'
            ])
            && commute.fromPlaceId != commute.toPlaceId
            && isWeekdays(commute.days)
            && isMinuteOfDay(commute.leaveMinute)
            && (commute.returnMinute == null || isMinuteOfDay(commute.returnMinute))
            && commute.returnMinute != commute.leaveMinute
            && commute.reminderLeadMin in [null, 5, 10, 20]
            && (commute.skip == null || isSkip(commute.skip))
            && isIsoTime(commute.createdAt)
            && isSavedPlace(commute.fromPlaceId)
            && isSavedPlace(commute.toPlaceId);
        }

        allow read: if isOwner();
        allow create, update: if isOwnerWithAccount() && isCommute(request.resource.data);
        allow delete: if isOwnerWithAccount();
      }

      match /rides/{rideId} {
        allow read: if isOwner();
      }

      match /ridePositions/{rideId} {
        allow read: if isOwner();
      }

      match /complaints/{complaintId} {
        allow read: if isOwner();
      }

      match /partnerLinks/{partnerId} {
        allow read: if isOwner();
      }
    }
  }
}
