from redis import RedisError

# What a call raises while Redis is down. Writing to a connection that the peer has just reset
# raises uvloop's RuntimeError, which redis-py does not translate.
REDIS_ERRORS = (RedisError, RuntimeError)
