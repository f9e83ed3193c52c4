package api

import (
	"net/netip"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"ankura/server/internal/ratelimit"
)

// ipv6SubscriberBits is the prefix length that a carrier gives to one subscriber.
const ipv6SubscriberBits = 64

// LimitAuthByAddress allows each client address requestsPerMinute on each account route.
func LimitAuthByAddress(limiter *ratelimit.Limiter, requestsPerMinute int) gin.HandlerFunc {
	return func(c *gin.Context) {
		route := c.FullPath()
		if !strings.HasPrefix(route, "/auth/") && route != "/account" {
			return
		}
		policy := ratelimit.Policy{Name: route, Limit: requestsPerMinute, Window: time.Minute}
		if err := limiter.RecordAttempt(c.Request.Context(), policy, getClientNetwork(c)); err != nil {
			writeError(c, err)
		}
	}
}

func getClientNetwork(c *gin.Context) string {
	if address, err := netip.ParseAddr(c.ClientIP()); err == nil && address.Unmap().Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return c.ClientIP()
}
